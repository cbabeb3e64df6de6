<resources>
    <color name="app_background">#060B18</color>
    <color name="app_accent">#00D4FF</color>
</resources>
