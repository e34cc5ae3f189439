<resources>
    <color name="bootsplash_background">#000009</color>
</resources>
