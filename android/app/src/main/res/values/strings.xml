<resources>
    <string name="app_name">Pawtally</string>
</resources>
