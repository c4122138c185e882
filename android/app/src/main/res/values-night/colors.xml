<resources>
    <color name="launch_background">#121212</color>
    <color name="text_accent">#FFD700</color>
</resources>
