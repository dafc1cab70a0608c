<resources>
    <string name="app_name">Holdall</string>
    <string name="launch_action_failed">Holdall couldn’t open that. Check that your phone has free space, then try again.</string>

    <string name="shortcut_save_detail">Save a detail</string>
    <string name="shortcut_save_warranty">Save a warranty</string>
    <string name="shortcut_card_disabled">Open Holdall to look for this card.</string>
    <string-array name="save_detail_queries">
        <item>save a detail</item>
        <item>save $title as $detail</item>
    </string-array>
    <string-array name="save_warranty_queries">
        <item>save a warranty</item>
        <item>save a $length warranty for $title</item>
    </string-array>

    <string name="widget_title">Coming up</string>
    <string name="widget_description">Your next expiry and renewal dates.</string>
    <string name="widget_empty_title">No dates ahead</string>
    <string name="widget_empty_message">Expiries and renewals appear here.</string>
    <string name="widget_today">Today</string>
    <plurals name="widget_days">
        <item quantity="one">%d day</item>
        <item quantity="other">%d days</item>
    </plurals>
    <plurals name="widget_months">
        <item quantity="one">%d month</item>
        <item quantity="other">%d months</item>
    </plurals>
    <plurals name="widget_years">
        <item quantity="one">%d year</item>
        <item quantity="other">%d years</item>
    </plurals>
</resources>
