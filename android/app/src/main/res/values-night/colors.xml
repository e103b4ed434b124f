<resources>
    <color name="background">#0f0f0f</color>
</resources>
