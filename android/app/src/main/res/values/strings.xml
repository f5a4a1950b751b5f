<resources>
    <string name="app_name">Nowtleft</string>
</resources>
