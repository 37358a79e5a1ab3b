<resources>
  <color name="app_background">#F8F9FA</color>
  <color name="app_primary">#F0508A</color>
</resources>
