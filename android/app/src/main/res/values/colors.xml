<resources>
    <color name="app_background">#F5F7FB</color>
    <color name="app_accent">#0B5FE8</color>
</resources>
