<resources>
    <color name="accent">#FF8B43</color>
    <color name="bootsplash_background">#191614</color>
</resources>
