<resources>
    <string name="app_name">Tripspan</string>
</resources>
