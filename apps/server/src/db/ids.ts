// Each sorts after the last. The package is held at 13, as 14 asks the system for randomness for every id, at thrice the cost.
export { v7 as newId } from 'uuid';
