<resources>
  <string name="app_name">ピンとく</string>
</resources>