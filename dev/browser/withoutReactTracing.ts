// Where this exists, React's development build copies changed props into the browser's performance
// trace. In a browser every Skia object holds CanvasKit's whole memory, and copying that hangs the
// page. React looks only once, so this has to run before it loads.
Reflect.deleteProperty(console, 'timeStamp');
