<resources>
    <string name="app_name">Quadbay</string>
</resources>
