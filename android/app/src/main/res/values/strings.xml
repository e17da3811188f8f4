<resources>
    <string name="app_name">Alongside</string>
</resources>
