<resources>
  <color name="screen">#111111</color>
  <color name="gold">#D4A843</color>
</resources>
