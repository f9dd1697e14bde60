title: The Lowest Shore
tier: 1
steps:
  - read: The Dead Sea is really a lake. Its shore lies more than 400 meters below sea level, the lowest dry land on Earth.
  - spell: The shore is more than how many meters below sea level?
    answer: 400
    acceptedAnswers: [four hundred]
  - read: The Jordan River flows in, but no river flows out. Water escapes into the hot air and leaves its salt behind.
  - spell: What does the water leave behind?
    answer: salt
    acceptedAnswers: [its salt]
  - read: That makes the water so dense that people float with no effort. Fish cannot live in it. The lake is shrinking, because farms and cities use most of the river.
  - spell: Spell "float".
    answer: float
  - spell: How should neighbors share a river when there is too little water?
