<resources>
    <color name="page">#0A1511</color>
    <color name="accent">#6FDDAE</color>
</resources>
