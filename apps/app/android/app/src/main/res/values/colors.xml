<resources>
    <color name="page">#FAF7F0</color>
    <color name="accent">#0B6560</color>
    <color name="icon_ground">#0B6560</color>
</resources>
