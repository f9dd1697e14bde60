title: The Map That Solved an Outbreak
tier: 3
steps:
  - read: In 1854, cholera killed about 500 people in one London neighborhood within ten days. Most experts blamed bad air.
  - spell: Which disease struck the neighborhood?
    answer: cholera
  - spell: About how many people died in ten days?
    answer: 500
    acceptedAnswers: [five hundred]
  - read: Doctor John Snow suspected the water. He went door to door gathering evidence, and his map showed the deaths clustered around a pump on Broad Street.
  - spell: Where was the pump?
    answer: Broad Street
    acceptedAnswers: [on Broad Street]
  - read: Workers at a nearby brewery, which had its own well, stayed healthy. Officials removed the pump's handle. Snow's method helped found epidemiology, the study of how disease spreads.
  - spell: Spell "epidemiology".
    answer: epidemiology
  - spell: What kind of evidence does it take to change your mind?
