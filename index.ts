import '@/platform/globals';
import '@/state/backgroundTask';
import 'expo-router/entry';
