<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical"
    android:minHeight="48dp">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginEnd="8dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_row_title"
            style="@style/WidgetText.Title" />

        <TextView
            android:id="@+id/widget_row_caption"
            style="@style/WidgetText" />
    </LinearLayout>

    <!-- One view per tone, so that the launcher resolves their colours when dark mode changes. -->
    <TextView
        android:id="@+id/widget_row_neutral_badge"
        style="@style/WidgetText.Badge"
        android:backgroundTint="@color/subtle_fill" />

    <TextView
        android:id="@+id/widget_row_warning_badge"
        style="@style/WidgetText.Badge"
        android:backgroundTint="@color/warning_tint"
        android:drawableStart="@drawable/widget_clock"
        android:drawablePadding="4dp"
        android:textColor="@color/warning_text" />
</LinearLayout>
