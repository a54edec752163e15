<resources>
    <string name="app_name">Dozeline</string>
</resources>
