<resources>
    <string name="app_name">Elakka</string>
</resources>
