// Metro resolves an asset to a numeric ID. Mapping to one spares Jest from hashing 15 MB fonts.
module.exports = 1;
