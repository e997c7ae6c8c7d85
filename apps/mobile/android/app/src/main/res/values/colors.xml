<resources>
    <color name="accent">#007AFF</color>
    <color name="background">#FFFFFF</color>
</resources>
