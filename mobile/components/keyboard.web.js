// A browser keeps the focused field in view by itself, and the library would bring Reanimated into the first load.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
