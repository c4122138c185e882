<resources>
    <bool name="has_light_status_bar">false</bool>
</resources>
