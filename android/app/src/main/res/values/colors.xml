<!-- These match assets/styles/colors.js. -->
<resources>
    <color name="accent">#d93a63</color>
    <color name="background">#f0f4f8</color>
    <color name="gradient_start">#ee297b</color>
    <color name="gradient_end">#b701ff</color>
</resources>
