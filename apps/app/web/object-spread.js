// Stands in for Babel's helper, which copies through property descriptors. react-native-web calls
// it for every element that it renders, and only ever on plain objects.
module.exports = Object.assign
