<resources>
    <string name="app_name">Seamline</string>
</resources>
