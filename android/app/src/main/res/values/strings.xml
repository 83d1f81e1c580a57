<resources>
  <string name="app_name">Needlebook</string>
</resources>