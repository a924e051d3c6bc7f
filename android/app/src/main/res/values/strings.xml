<resources>
    <string name="app_name">Likeness</string>
</resources>
