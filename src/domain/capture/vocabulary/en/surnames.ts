/** Common family names, so that one is seen in lower case, or when it is also a word. */
export const SURNAMES = `
  adams ali allen anderson bailey baker barnes bell bennett black brook brooks brown burns butler campbell carter chan chen
  clark clarke cole collins cook cooper cox davies davis day diaz edwards evans fisher fleming ford foster fox garcia gomez
  gonzalez gray green gupta haddad hall harding harris hayes hernandez hill hughes hunt jackson jenkins johnson jones kelly khan
  kim king knight lane lewis li long lopez manning marsh martinez mason miller mills mitchell moore morris murphy myers nelson
  nguyen parker patel perez peterson phillips porter powell price ramirez reed reynolds rice richardson rivera roberts robinson
  rodriguez rogers sanchez sanders shah sharma shaw simmons singh smith stevens stewart stone sullivan taylor thompson torres
  turner walker wang ward watson webb wells west white williams wilson wong wood woods wright wu yang young zhang`;
