import './android';
import './ios';
