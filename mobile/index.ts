// A launch in the background has no screens, and must still find the location task defined.
import './lib/location/background';
import './components/shell/start';
