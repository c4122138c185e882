<resources>
    <bool name="has_light_status_bar">true</bool>
</resources>
