<resources>
    <string name="app_name">Fair Catch</string>
</resources>
