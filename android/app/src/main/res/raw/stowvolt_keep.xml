<!-- Only JavaScript names this icon, so a resource shrinker would take it for unused.
     This file is not called keep.xml because Metro writes one of that name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
