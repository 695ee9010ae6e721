<resources>
    <string name="app_name">Tuckaphone</string>
</resources>
