import '@/platform/globals';
import 'expo-router/entry';
