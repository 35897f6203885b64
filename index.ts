import '@/storage/openEarly';
import 'expo-router/entry';
