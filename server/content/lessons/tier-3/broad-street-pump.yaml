title: The Doctor Who Suspected a Pump
tier: 3
steps:
  - read: In 1854, cholera killed about 500 people in one London neighborhood within ten days. Most experts blamed bad air.
  - spell: Which disease struck the neighborhood?
    answer: cholera
  - spell: In what year was the outbreak?
    answer: 1854
  - read: Doctor John Snow suspected the water. He went door to door and learned that most of the victims had drunk from a pump on Broad Street. Officials removed its handle, though the outbreak was already fading.
  - spell: On which street was the pump?
    answer: Broad Street
    acceptedAnswers: [on Broad Street, Broad]
  - read: Workers at a nearby brewery, which had its own well, stayed healthy. Snow later set out his evidence on a famous map. His method helped found epidemiology, the study of how disease spreads.
  - spell: Spell "epidemiology".
    answer: epidemiology
  - spell: What kind of evidence does it take to change your mind?
