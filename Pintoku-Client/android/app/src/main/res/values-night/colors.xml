<resources>
  <color name="app_background">#141821</color>
</resources>
