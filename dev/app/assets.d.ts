import '@plumtill/app/src/assets/images';
import 'expo/types/global';
