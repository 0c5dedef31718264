<resources>
    <string name="app_name">Breachbell</string>
</resources>
