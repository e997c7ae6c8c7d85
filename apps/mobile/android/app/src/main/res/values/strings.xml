<resources>
    <string name="app_name">Boothwalk</string>
</resources>
