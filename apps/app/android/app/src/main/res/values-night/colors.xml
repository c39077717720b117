<resources>
    <color name="page">#14181F</color>
    <color name="accent">#6FD0C2</color>
</resources>
