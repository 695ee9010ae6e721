<resources>
    <color name="icon_background">#514A9D</color>
</resources>
