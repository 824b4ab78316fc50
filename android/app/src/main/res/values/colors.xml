<resources>
    <color name="page">#000000</color>
    <color name="action">#8B3DFF</color>
    <color name="violet_text">#B98AFF</color>
</resources>
