<resources>
    <color name="background">#000000</color>
</resources>
