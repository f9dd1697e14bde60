title: Catching Water From the Air
tier: 2
steps:
  - read: The Atacama, in Chile, is the driest desert outside the polar regions. Some weather stations there have gone years without recording rain.
  - spell: In which country is the Atacama?
    answer: Chile
  - spell: Spell "desert".
    answer: desert
  - read: Fog does roll in from the ocean, so villagers hang tall nets on the hills. Droplets cling to the mesh and trickle into pipes. A square meter can catch about five liters on a good day.
  - spell: At five liters each, how many liters do ten square meters catch?
    answer: 50
    acceptedAnswers: [fifty]
  - read: Farther inland, the dry air is so clear that astronomers have built some of the world's greatest telescopes. The soil is used to test rovers meant for Mars.
  - spell: What machines are tested on the soil?
    answer: rovers
    acceptedAnswers: [rover, Mars rovers]
  - spell: What useful thing around you goes to waste?
