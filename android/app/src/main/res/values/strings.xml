<resources>
    <string name="app_name">Stowvolt</string>
</resources>
