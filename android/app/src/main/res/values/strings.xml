<resources>
    <string name="app_name">FairCatch</string>
</resources>
