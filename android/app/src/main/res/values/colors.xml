<resources>
    <color name="brand_start">#2563EB</color>
    <color name="brand_end">#1E40AF</color>
</resources>
