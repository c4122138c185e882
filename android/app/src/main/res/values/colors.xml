<resources>
    <color name="icon_background">#1A1A2E</color>
    <color name="launch_background">#FFF9C4</color>
    <color name="text_accent">#14141F</color>
</resources>
