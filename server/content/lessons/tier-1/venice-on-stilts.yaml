title: A City Standing on a Forest
tier: 1
steps:
  - read: Venice is built on more than 100 small islands in an Italian lagoon. Its main streets are water, so even the ambulance is a boat.
  - spell: Venice stands on more than how many islands?
    answer: 100
    acceptedAnswers: [one hundred, a hundred, hundred]
  - spell: What kind of vehicle is an ambulance there?
    answer: boat
    acceptedAnswers: [a boat]
  - read: The ground was too soft for stone buildings, so builders drove millions of wood posts into the mud. With little oxygen down there, the posts rot very slowly.
  - spell: What are the posts made of?
    answer: wood
  - read: Now the city is sinking a little while the sea rises. When a very high tide is coming, yellow gates lift from the seabed to hold it back.
  - spell: Spell "tide".
    answer: tide
  - spell: Which place would you work hardest to save?
