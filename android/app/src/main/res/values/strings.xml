<resources>
    <string name="app_name">Duskreel</string>
</resources>
