<resources>
    <color name="brand">#0C7352</color>
    <color name="page">#F3F7F5</color>
    <color name="accent">#0B6B4C</color>
</resources>
