subskill: Rhetorical Synthesis
questions:
  - id: rhs-051
    difficulty: easy
    topic: radio spectrum allocation
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The radio spectrum is the range of frequencies used for wireless communication.
      - Signals sent on the same frequency in the same area can interfere with one another.
      - Governments divide the spectrum into sections called bands and reserve them for particular uses.
      - In the United States, the band from 88 to 108 megahertz is reserved for FM radio.
    stem: |-
      The student wants to give a specific example of a band that is reserved for a particular use. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Governments divide the radio spectrum into bands, which they reserve for particular uses.'
        mistake: |-
          The wording matches the goal closely, but this describes the practice in general. No individual band or use is ever identified.
      - text: 'The United States sets aside the band from 88 to 108 megahertz for FM radio broadcasts.'
        correct: true
      - text: 'In the United States, signals sent on the same frequency can interfere with one another.'
        mistake: |-
          Naming a country makes this sound specific. What follows, though, is the problem that reserving bands prevents, with no band mentioned.
      - text: 'Wireless communication, including FM radio, uses frequencies in the radio spectrum.'
        mistake: |-
          FM radio is offered here as an example of wireless communication. The sentence doesn’t say that any band is set aside for it.
    rationale: |-
      A specific example has to point to one actual band and say what it is for. Only the last note does that: 88 to 108 megahertz, used for FM radio.
      When a goal asks for an example, pass over sentences that restate the general idea and look for a single named case of it.

  - id: rhs-052
    difficulty: hard
    topic: regenerative braking
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In regenerative braking, a vehicle’s motor acts as a generator, recovering energy from the vehicle’s motion.
      - Engineer Runa Solberg tested a tram that stores this energy on board.
      - Energy recovery lasted 20 seconds in a full-speed stop and 9 seconds in a half-speed stop.
      - The energy from one full-speed stop could supply the traction system (which accelerates the tram) for 10 seconds.
      - Alternatively, it could supply the auxiliary system (lights and fans) for 15 minutes.
    stem: |-
      The student wants to emphasize how greatly the duration of the recovered energy supply depends on its use. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The duration of energy recovery depended greatly on how the brakes were used, ranging from 9 seconds in a half-speed stop to 20 in a full-speed one.'
        mistake: |-
          Two durations are contrasted, but both measure how long the energy took to collect. The goal concerns how long it lasts once it is being spent.
      - text: 'Though recovered in a stop lasting just 20 seconds, the energy could be used to supply the tram’s auxiliary system for a full 15 minutes.'
        mistake: |-
          The gap is striking, yet it lies between collecting time and spending time. With only one use mentioned, nothing shows that the use makes a difference.
      - text: 'Depending on its use, the energy recovered during a 20-second stop could supply either the tram’s traction system or its lights and fans.'
        mistake: |-
          Both uses appear, along with a length of time. That time belongs to the stop, however, so readers never learn how long either system could run.
      - text: 'What the tram gained from one full-speed stop could keep it lit and aired for a quarter hour but would be gone after ten seconds of acceleration.'
        correct: true
    rationale: |-
      The notes hold two kinds of duration: time spent collecting energy and time spent using it. The goal needs the second kind, for two different uses.
      “Lit and aired for a quarter hour” rewords the auxiliary figure, and ten seconds of acceleration is the traction figure. Whenever notes list several times, label what each one measures before you compare choices.

  - id: rhs-053
    difficulty: easy
    topic: community health workers
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Community health workers are local residents trained to provide basic care and advice.
      - Public health researcher Awa Ndiaye wondered whether their home visits affect vaccination rates.
      - She studied 40 villages for two years.
      - Health workers visited families monthly in half of the villages.
      - In villages with visits, 86 percent of infants were fully vaccinated.
      - In villages without visits, 64 percent were.
    stem: |-
      The student wants to present the main finding of Ndiaye’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Ndiaye set out to learn whether home visits by community health workers affect vaccination rates.'
        mistake: |-
          This is the question Ndiaye started with. Someone reading it would still be waiting to hear what answer she got.
      - text: 'In Ndiaye’s two-year study, health workers visited families monthly in half of the 40 villages.'
        mistake: |-
          Numbers can look like results, but these describe how the study was arranged. They tell you nothing about how many infants were vaccinated.
      - text: 'In Ndiaye’s study, infant vaccination rates were higher in the villages that health workers visited.'
        correct: true
      - text: 'Ndiaye studied community health workers, local residents who are trained to give basic care and advice.'
        mistake: |-
          Explaining who the health workers are is useful background. It was known before the study began, so it isn’t something Ndiaye discovered.
    rationale: |-
      A finding is what a researcher learned in the end. The last two notes supply it: 86 percent of infants were vaccinated where health workers visited, against 64 percent elsewhere.
      Saying that rates were higher in the visited villages sums up those figures. A sentence can report a result accurately without repeating the numbers.

  - id: rhs-054
    difficulty: medium
    topic: Tove Jansson’s fiction
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Tove Jansson (1914–2001) was a Finnish author and artist who wrote in Swedish.
      - She is best known for her children’s books about the Moomins, a family of gentle trolls.
      - The last Moomin novel appeared in 1970.
      - Her later fiction was mostly for adults.
      - *The Summer Book* (1972) is one of her novels for adults.
      - It follows a girl and her grandmother on a small island.
    stem: |-
      The student wants to describe *The Summer Book* to an audience already familiar with Jansson and the Moomins. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Jansson, a Finnish author known for children’s books about trolls called Moomins, also wrote *The Summer Book*, a novel for adults.'
        mistake: |-
          Most of this sentence explains who Jansson and the Moomins are. These readers know that already, and they learn almost nothing about the novel.
      - text: 'Published two years after the last Moomin novel, *The Summer Book* is a work for adults about a girl and her grandmother on an island.'
        correct: true
      - text: 'After the last Moomin novel appeared in 1970, two years before *The Summer Book*, Jansson wrote fiction mostly for adult readers.'
        mistake: |-
          It rightly assumes that readers know the Moomins. But its subject is the turn in Jansson’s career, and the novel serves only as a date marker.
      - text: 'The Moomins, a family of gentle trolls, were created by the Finnish author who wrote *The Summer Book*, a novel set on a small island.'
        mistake: |-
          A detail about the novel is tucked in at the end, but the sentence mainly introduces the Moomins, whom this audience doesn’t need introduced.
    rationale: |-
      These readers know the author and her trolls, so the sentence should spend its words on the novel.
      The best version mentions the Moomins without explaining them, then says whom the book is for and what it is about. With an informed audience, ask two things: does the sentence skip what they know, and does it deliver what they don’t?

  - id: rhs-055
    difficulty: hard
    topic: stick insect egg dispersal
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ants collect certain stick insect eggs and plant seeds, attracted by the eggs’ fatty capitula and the seeds’ fatty elaiosomes.
      - The ants carry both away from where they fell and bury them.
      - An ecologist measured the survival of eggs and seeds under three conditions.
      - Left where they fell, 20 percent of eggs and 20 percent of seeds survived.
      - Buried by hand where they fell, 60 percent of eggs and 20 percent of seeds survived.
      - Collected by ants, 60 percent of each survived.
    stem: |-
      The student wants to emphasize that the eggs and seeds benefited equally from ants but differed in how much of the ants’ service they required. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Eggs and seeds benefited equally from the ants’ service, reaching 60 percent survival, though the eggs secured it with capitula and the seeds with elaiosomes.'
        mistake: |-
          The equal benefit is clear, but the difference lies in what attracts the ants. That says nothing about whether burial alone was enough for either.
      - text: 'Eggs and seeds fared equally poorly where they fell, but burial, one part of the ants’ service, tripled the survival of the eggs alone.'
        mistake: |-
          The difference is the right one. The equality, however, is in how both did without ants; readers never learn that ants helped the seeds at all.
      - text: 'Ants tripled the odds for eggs and seeds alike, though only the eggs could have done as well by going underground without going anywhere else.'
        correct: true
      - text: 'Whether they were buried by hand or by ants, the eggs benefited equally, but the seeds required more than burial where they fell.'
        mistake: |-
          “Benefited equally” compares two ways of treating the eggs here. The goal asks for an equal benefit to eggs and seeds, and the seeds’ gain is never given.
    rationale: |-
      Ants do two things: move and bury. With ants, survival rose from 20 to 60 percent for eggs and seeds alike. Burial without moving gave the eggs that entire gain and the seeds none of it.
      “Tripled the odds” states the equal benefit, and “going underground without going anywhere else” describes the partial service. When a choice says “equally,” check which two things are being equated.

  - id: rhs-056
    difficulty: easy
    topic: Rabban Sauma’s embassy
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Rabban Sauma was a Christian monk born in what is now Beijing.
      - In 1287, Arghun, the Mongol ruler of Persia, sent him to Europe to seek a military alliance.
      - Sauma tried to win support by meeting rulers in person and presenting letters and gifts.
      - He met the kings of France and England.
      - He returned to Persia in 1288.
      - No joint military campaign ever took place.
    stem: |-
      The student wants to describe the method Sauma used to seek support. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Sauma, a monk born in what is now Beijing, was sent to seek support in 1287.'
        mistake: |-
          You learn who Sauma was and when he was sent. What he actually did to persuade anyone is left out.
      - text: 'Sauma visited European rulers in person, offering them letters and gifts.'
        correct: true
      - text: 'Sauma returned to Persia in 1288, but no joint campaign ever took place.'
        mistake: |-
          This tells how the mission turned out. A method is the way someone goes about a task, whether or not it succeeds.
      - text: 'Arghun, the Mongol ruler of Persia, wanted a military alliance with Europe.'
        mistake: |-
          Arghun’s wish explains why the journey was made. Sauma isn’t even mentioned, so his way of working can’t be described here.
    rationale: |-
      “Method” means how something was done. The third note says that Sauma sought support “by meeting rulers in person and presenting letters and gifts,” and the correct sentence reports those actions.
      The small word “by” often introduces a method in the notes, while “to” often introduces a purpose. Use them to find the right line quickly.

  - id: rhs-057
    difficulty: hard
    topic: Oklo natural reactor
    passage: |-
      While researching a topic, a student has taken the following notes:
      - About two billion years ago, uranium ore at Oklo, Gabon, underwent natural nuclear fission.
      - The fission left the ore unusually low in uranium-235, a finding made in 1972.
      - It also generated elements called fission products, including cesium and neodymium.
      - Planners of underground nuclear waste repositories study Oklo because they need fission products to remain immobile.
      - Oklo’s neodymium was largely retained in the ore’s crystal structure.
      - Its cesium, which is water-soluble, was largely lost from the ore.
    stem: |-
      The student wants to give a specific example of a finding at Oklo that points to a potential problem for repository planners. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'One finding of interest to repository planners is that the fission product neodymium is still in Oklo’s ore after two billion years.'
        mistake: |-
          The example is specific and relevant, and lingering waste may sound worrying. But planners want fission products to stay put, so this is good news for them.
      - text: 'Findings at Oklo point to a potential problem for repository planners: certain fission products may not remain immobile underground.'
        mistake: |-
          This identifies the right worry in the goal’s own words. Yet “certain fission products” names none, so the requested example never arrives.
      - text: 'Those hoping to keep buried waste in place can take little comfort from Oklo’s cesium, most of which did not stay where it formed.'
        correct: true
      - text: 'At Oklo, a site studied by repository planners, it was found in 1972 that the ore had lost an unusual amount of its uranium-235.'
        mistake: |-
          A loss sounds like a leak, but fission itself used up the uranium-235. This finding says nothing about whether the products of fission travel.
    rationale: |-
      First work out what would trouble the planners. They need fission products to stay still, so the bad news is any product that moved. Cesium did; neodymium didn’t.
      The correct sentence names cesium and calls the planners “those hoping to keep buried waste in place.” When a goal involves someone’s interests, settle what that party wants before judging the examples.

  - id: rhs-058
    difficulty: medium
    topic: stage lighting design
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Many theaters are replacing tungsten stage lights with LED fixtures.
      - Tungsten lights dim very smoothly, but their hot beams can make actors uncomfortable.
      - Changing a tungsten light’s color requires placing a filter in front of it.
      - Many LED fixtures can change color instantly, giving designers more options.
      - LED beams carry little heat.
      - LED fixtures cost theaters more to buy but use less electricity.
    stem: |-
      The student wants to emphasize an advantage of LED fixtures for the people performing onstage. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Because many LED fixtures change color without filters, they give the people who design stage lighting more options.'
        mistake: |-
          This is a true advantage, but it goes to the designers. The goal singles out the people who stand under the lights.
      - text: 'With their cooler beams, LED fixtures can spare actors the discomfort that often comes with tungsten lighting.'
        correct: true
      - text: 'Although tungsten lights dim very smoothly, the heat of their beams can be uncomfortable for the actors onstage.'
        mistake: |-
          The performers are here, and so is their problem. LED fixtures aren’t mentioned, though, so readers can’t tell that they solve it.
      - text: 'LED fixtures cost more to buy than tungsten lights do, but they have the advantage of using less electricity.'
        mistake: |-
          The word “advantage” draws the eye, but a smaller electric bill helps the theater’s budget. It changes nothing about performing onstage.
    rationale: |-
      The notes list three strengths of LEDs: quick color changes, little heat, and low electricity use. Only one touches the performers, since hot tungsten beams are what make actors uncomfortable.
      The correct sentence links the cooler beams to that relief. Read a goal to its last word, because a closing phrase often decides which of several true advantages counts.

  - id: rhs-059
    difficulty: hard
    topic: Uluburun cargo
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A merchant ship sank off Uluburun, in present-day Turkey, around 1300 BCE.
      - Archaeologists regard items used on board as better evidence of a ship’s home port than items carried for trade.
      - The ship carried ten tons of copper from Cyprus.
      - Jars from Canaan held resin for trade.
      - Jars from Cyprus held pottery for trade.
      - Oil lamps from Cyprus had clean nozzles.
      - Oil lamps from Canaan had charred nozzles.
    stem: |-
      The student wants to draw a conclusion about the ship’s home port and support it by contrasting two finds of the same kind. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The ship’s home port was probably in Canaan: of the two sets of jars on board, those from Canaan held resin, whereas those from Cyprus held pottery.'
        mistake: |-
          The conclusion is reasonable and the finds are of one kind. But both sets of jars held trade goods, so the contrast gives no reason to prefer Canaan.
      - text: 'Although its ten tons of copper came from Cyprus, the ship probably had a Canaanite home port, since lamps from Canaan were used on board.'
        mistake: |-
          This reaches the right conclusion from relevant evidence. The things contrasted, though, are copper and lamps, and the student wants two finds of the same kind.
      - text: 'The vessel was probably based in Canaan, whose lamps, unlike their Cypriot counterparts, went to the bottom with soot around their wick holes.'
        correct: true
      - text: 'In contrast to the charred lamps from Canaan, those from Cyprus had clean nozzles, suggesting that they had left port as goods for trade.'
        mistake: |-
          The right finds are contrasted, and a conclusion follows. It is a conclusion about the Cypriot lamps, however; where the ship was based goes unstated.
    rationale: |-
      Both jars and lamps came from two places, so decide which pair reveals anything. All the jars held trade goods. Charring, though, shows that the Canaanite lamps had been lit, and items in use point to a home port.
      The sentence about soot draws that conclusion from that contrast. Evidence can have the requested form and still fail to support the claim attached to it.

  - id: rhs-060
    difficulty: easy
    topic: conditional cash transfers
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Conditional cash transfer programs pay families who meet certain requirements.
      - One common requirement is that children attend school regularly.
      - Economist Rafael Paredes examined one such program in a farming district.
      - He compared school records from before and after the program began.
      - He found that absences during the harvest season fell by one-third.
    stem: |-
      The student wants to report what Paredes discovered. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Paredes compared school records from before and after a cash transfer program began.'
        mistake: |-
          Comparing records is how Paredes looked for an answer. The sentence stops before telling you what the comparison showed.
      - text: 'Cash transfer programs like the one Paredes examined often require school attendance.'
        mistake: |-
          This gives a rule that such programs commonly set. Paredes didn’t discover the rule; he studied what happened after a program started.
      - text: 'Paredes, an economist, examined a cash transfer program in a farming district.'
        mistake: |-
          Here you get the researcher’s profession, his subject and his location. All of that introduces the study without giving its outcome.
      - text: 'Paredes learned that harvest-season absences dropped by a third after the payments began.'
        correct: true
    rationale: |-
      The note that begins “He found” holds the discovery: absences at harvest time fell by one-third. The correct sentence restates that change and ties it to the start of the payments.
      Research notes usually run from background to procedure to result. If you are asked what someone discovered, check the end of the list first.

  - id: rhs-061
    difficulty: medium
    topic: larvacean mucus houses
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Larvaceans are tadpole-shaped animals that drift in the ocean.
      - Each surrounds itself with a “house,” a mucus structure that filters food from the water.
      - When a house clogs, the larvacean discards it and makes another.
      - Discarded houses sink, carrying carbon to deep water.
      - Marine biologist Mei Tsai collected sinking material in one bay for a year.
      - She found that houses accounted for a fifth of the carbon in her samples.
    stem: |-
      The student wants to present Tsai’s result to an audience already familiar with larvaceans and their houses. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Of the sinking carbon that Tsai collected in one bay, a fifth came from discarded larvacean houses.'
        correct: true
      - text: 'Tsai found carbon in larvacean houses, the mucus structures that these tadpole-shaped animals use to filter food.'
        mistake: |-
          The definitions would suit beginners, but this audience doesn’t need them. They also crowd out the actual result, the houses’ share of the carbon.
      - text: 'For a year, Tsai collected the material sinking through one bay, including houses discarded by larvaceans.'
        mistake: |-
          The level is right for informed readers, since nothing is defined. Still, a year of collecting is Tsai’s procedure, and her result is missing.
      - text: 'Larvaceans, animals that drift in the ocean, discard their clogged mucus filters, which Tsai collected as they sank.'
        mistake: |-
          This reviews basic facts that the audience already has, then mentions Tsai’s sampling. It never reaches what those samples turned out to contain.
    rationale: |-
      Tsai’s result is a proportion: houses made up a fifth of the carbon she collected. Readers who know larvaceans can be told that directly, with no definition of the animal or its house.
      Leaving out definitions is only half the job, though. Once you have set aside the sentences that overexplain, make sure the one you choose contains the news.

  - id: rhs-062
    difficulty: hard
    topic: irregular verb regularization
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Regular English verbs form the past tense with *-ed*; irregular verbs do not.
      - In analogical change, speakers remodel a word to match other words.
      - The past tense of *help* changed from *holp* to *helped* by analogy with regular verbs.
      - The past tense of *climb* changed from *clomb* to *climbed* in the same way.
      - In North America, *dived* has often been replaced by *dove*, by analogy with forms like *drove*.
      - *Snuck* has likewise gained ground on the older *sneaked*.
    stem: |-
      The student wants to emphasize a similarity between two verbs whose past tenses changed in opposite directions. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Speakers who gave up *holp* for *helped* were copying a pattern heard elsewhere, as were those who began saying *dove* for *dived*.'
        correct: true
      - text: 'The past tenses of *help* and *climb* underwent similar analogical changes, with *holp* becoming *helped* and *clomb* becoming *climbed*.'
        mistake: |-
          A similarity is plainly stated, but these two verbs traveled the same way, from irregular to regular. The goal requires a pair that moved oppositely.
      - text: 'The past tenses of *climb* and *dive* changed in opposite directions, the first becoming regular and the second often becoming irregular.'
        mistake: |-
          The pair qualifies, but the sentence dwells entirely on how they differ. Their opposite directions were the starting condition, and a likeness was the point.
      - text: 'Unlike *help*, which became regular, *dive* and *sneak* changed in the opposite direction, both acquiring irregular past tenses.'
        mistake: |-
          This has a similarity and an opposition, but in different pairs. The verbs it calls alike moved together, and the verb that moved oppositely is only contrasted.
    rationale: |-
      Sort the verbs first. *Help* and *climb* became regular, while *dive* and *sneak* gained irregular forms. You need one from each group, plus something that those two have in common.
      *Help* and *dive* both changed by analogy, which “copying a pattern heard elsewhere” puts in plain words. Part of a goal may only tell you which items to pick; the rest tells you what to stress.

  - id: rhs-063
    difficulty: medium
    topic: Goldsworthy’s ephemeral works
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Andy Goldsworthy is a British artist who works outdoors with natural materials.
      - He has frozen icicles together into sculptures that soon melted.
      - He has pinned leaves into chains that streams carried away.
      - He has lain on the ground during rain, leaving dry silhouettes that quickly vanished.
      - He photographs such works upon completing them.
      - He has also built lasting works, such as a stone wall at New York’s Storm King Art Center.
    stem: |-
      The student wants to make and support a generalization about how long Goldsworthy’s works last. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Goldsworthy typically works with natural materials, as his icicle sculptures, leaf chains, and stone wall show.'
        mistake: |-
          The form is right, a broad claim followed by examples. The claim is about what the works are made of, though, and not about their life span.
      - text: 'Although some of the works that Goldsworthy makes outdoors are built to last, many others exist only briefly.'
        mistake: |-
          This generalizes on the right subject but offers no evidence. Without a single work to point to, readers must take the claim on trust.
      - text: 'Much of Goldsworthy’s art is short-lived: his icicle sculptures melt, for instance, and his leaf chains drift away.'
        correct: true
      - text: 'By lying on the ground in the rain, Goldsworthy has made a dry silhouette that he photographed before it vanished.'
        mistake: |-
          The vanishing silhouette could serve as evidence, but it is one case. Nothing here says that it is typical of his art.
    rationale: |-
      The goal has two jobs. “Much of Goldsworthy’s art is short-lived” does the first by making a broad claim about how long the works last. The melting icicles and drifting leaves do the second by backing it up.
      Try splitting each choice into claim and evidence. If either half is absent, or the claim is on another subject, move on.

  - id: rhs-064
    difficulty: easy
    topic: creation of Hangul
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Until the 1400s, Korean was written with Chinese characters.
      - Mastering the characters took years, and few commoners could read.
      - King Sejong wanted ordinary people to be able to read and write.
      - He introduced a new alphabet, now called Hangul, in 1446.
      - It originally had 28 letters, of which 24 are used today.
      - Its basic consonants are modeled on the shapes of the speech organs.
    stem: |-
      The student wants to explain Sejong’s aim in introducing Hangul. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'When Sejong introduced Hangul in 1446, it had 28 letters, four more than are used today.'
        mistake: |-
          This says when the alphabet appeared and how large it was. Neither detail reveals what the king hoped it would do.
      - text: 'The basic consonants of Hangul, Sejong’s alphabet, are modeled on the speech organs.'
        mistake: |-
          The letter shapes were a deliberate design, so they may feel like an aim. But they show how Hangul was made, not why.
      - text: 'Korean was written with Chinese characters before Sejong introduced Hangul in the 1400s.'
        mistake: |-
          This puts events in order without giving a reason for the change. It doesn’t mention that the characters kept most people from reading.
      - text: 'Sejong introduced Hangul so that ordinary Koreans would be able to read and write.'
        correct: true
    rationale: |-
      An aim is what a person hopes to achieve. According to the notes, Sejong “wanted ordinary people to be able to read and write,” and the correct sentence connects that wish to the new alphabet with “so that.”
      You can test any choice for an aim by asking “Why did he do it?” and seeing whether the sentence answers you.

  - id: rhs-065
    difficulty: hard
    topic: tidal bores
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A tidal bore is a wave that travels up an estuary as the tide rises.
      - Bores are associated with two conditions: a funnel shape and a tidal range (high water minus low water) above about six meters.
      - A geographer modeled three imaginary estuaries at neap (weakest) and spring (strongest) tides.
      - The Arlen is funnel-shaped, with ranges of four meters (neap) and nine (spring).
      - The Brenna is straight-sided, with ranges of seven and ten.
      - The Calla is funnel-shaped, with ranges of two and four.
      - Only the Arlen produced a bore, and only at spring tides.
    stem: |-
      The student wants to use the geographer’s results to show that neither condition is sufficient by itself to produce a bore. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'A bore takes more than a narrowing channel, as the Arlen shows at its weakest tides, and more than a great rise of water, as the Brenna shows at any tide.'
        correct: true
      - text: 'Neither condition is sufficient by itself: the Calla produced no bore even at spring tides, and the Arlen produced none at neap tides.'
        mistake: |-
          The claim is perfect, but both examples are funnels with a four-meter range. They show twice that shape isn’t enough and never test a large range by itself.
      - text: 'The Brenna, whose range exceeds six meters, produced no bore at either neap or spring tides, so neither was sufficient without a funnel shape.'
        mistake: |-
          “Neither” refers here to the two kinds of tide. Both show that a large range isn’t enough, which leaves open whether a funnel shape alone would be.
      - text: 'With a funnel shape and a nine-meter range together, the Arlen produced a bore, something the Calla, though similarly shaped, failed to do at any tide.'
        mistake: |-
          This shows that the two conditions work in combination and that shape alone doesn’t. For all readers can tell, a nine-meter range might be enough without the funnel.
    rationale: |-
      To show that a condition isn’t sufficient, you need a case that has it but gets no bore. Two conditions call for two such cases.
      The Arlen at neap tides has the shape without the range, and the Brenna always has the range without the shape. The sentence citing those two covers both. Don’t trust a choice that announces the right claim until you’ve checked what each example tests.

  - id: rhs-066
    difficulty: easy
    topic: scorpion fluorescence
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Scorpions glow blue-green under ultraviolet light.
      - The glow comes from chemicals in their hard outer covering.
      - A growing scorpion sheds this covering several times.
      - The soft new covering does not glow at first.
      - Biologist Kemal Arslan observed twelve captive scorpions that had just shed.
      - Their glow took three days to return fully.
    stem: |-
      The student wants to specify how long the scorpions in Arslan’s study took to regain their glow. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Three days passed after shedding before Arslan’s scorpions were glowing fully again.'
        correct: true
      - text: 'Arslan observed the return of the glow in twelve scorpions that had just shed.'
        mistake: |-
          There is a number here, but twelve counts the animals. The sentence gives no measure of how much time went by.
      - text: 'The scorpions that Arslan observed did not glow at first, but their glow later returned.'
        mistake: |-
          “At first” and “later” show that there was a delay. They could mean minutes or months, and the student wants to be exact.
      - text: 'Growing scorpions like those in Arslan’s study shed their glowing covering several times.'
        mistake: |-
          “Several times” tells how often scorpions shed. The student’s question is how long the glow stays away after one shedding.
    rationale: |-
      A question about “how long” calls for an amount of time. The notes give just one, the three days that the glow took to come back, and only one sentence includes it.
      If a goal uses the verb “specify,” expect the answer to contain an exact detail. Loose words such as “later” won’t be enough.

  - id: rhs-067
    difficulty: medium
    topic: stalagmite rainfall records
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Stalagmites grow in layers as water drips onto cave floors.
      - The chemistry of each layer can reflect rainfall at the time it formed.
      - Geologist Nadia Trabelsi spent four years analyzing one stalagmite.
      - It had grown continuously for 3,000 years.
      - Its layers record many droughts, most of which ended within a decade.
      - The most severe drought began about 1,100 years ago and continued for 90 years.
    stem: |-
      The student wants to emphasize the unusual duration of the most severe drought. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Of the many droughts recorded in the stalagmite, the most severe began as long as 1,100 years ago.'
        mistake: |-
          “As long as” sounds like duration until you reach “ago.” The figure dates the drought’s beginning and doesn’t say how long it went on.
      - text: 'While the recorded droughts generally ended within ten years, the worst one dragged on for ninety.'
        correct: true
      - text: 'The stalagmite’s record of droughts, including the most severe one, spans a full 3,000 years.'
        mistake: |-
          An impressive span is stressed, but it is the span of the whole record. The severe drought filled only a small part of it.
      - text: 'Trabelsi’s four-year analysis revealed many droughts, among them a severe one that lasted 90 years.'
        mistake: |-
          The right duration is included. With no lengths given for the other droughts, though, readers have no way to see that 90 years was unusual.
    rationale: |-
      The severe drought lasted 90 years, but the goal asks you to show that this was *unusual*. That takes a standard of comparison, and the notes provide one: most of the droughts were over within a decade.
      Setting ten years beside ninety makes the point. To present a number as exceptional, a sentence should show what is normal.

  - id: rhs-068
    difficulty: hard
    topic: Marianne Moore’s revisions
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Marianne Moore often revised her published poems.
      - By 1967, she had cut “Poetry” (1919) from about thirty lines to three.
      - Her editors must choose among three kinds of edition.
      - A first-printing edition gives only each poem’s original text.
      - A final-text edition gives only each poem’s last revision.
      - A variorum edition gives the original text, interspersed with symbols keyed to every later change.
      - Such symbols aid scholars but impede continuous reading.
    stem: |-
      The student wants to identify an advantage that a first-printing edition of Moore’s poems has over a variorum edition. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'A first-printing edition has the advantage of preserving all of the original “Poetry,” whereas an edition of last revisions gives only three lines.'
        mistake: |-
          The right edition wins, but against the wrong rival. An edition of last revisions is a final-text edition; a variorum keeps the original lines too.
      - text: 'Someone who wants to take in the 1919 “Poetry” without distraction is better served by an edition that ignores Moore’s second thoughts than by one that flags them.'
        correct: true
      - text: 'Compared with a first-printing edition, one that marks each of Moore’s later changes offers an advantage to scholars studying “Poetry.”'
        mistake: |-
          The two editions in the goal are compared, but the advantage runs backward. The one that marks later changes, and comes out ahead here, is the variorum.
      - text: 'A first-printing edition offers the advantage, found also in a variorum edition, of letting readers see the lines that Moore later cut from “Poetry.”'
        mistake: |-
          Both editions are named, yet the stated advantage is one that they share. A feature found in both gives no reason to prefer one over the other.
    rationale: |-
      Both editions contain the original poem, so that can’t be the advantage. What separates them is the variorum’s symbols, which get in the way of reading.
      An edition that “ignores Moore’s second thoughts” is a first-printing edition, and it lets you read the 1919 text “without distraction.” To find one thing’s advantage over another, cancel whatever the two have in common.

  - id: rhs-069
    difficulty: easy
    topic: Bengal muslin
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Weavers near Dhaka, in Bengal, were once famous for muslin, a nearly transparent cotton cloth.
      - The finest muslin was made from a local cotton plant called phuti karpas.
      - The industry collapsed in the 1800s, and farmers stopped growing the plant.
      - In the 2010s, a team in Bangladesh searched riverbanks for surviving plants.
      - The team hoped to produce the fine cloth once again.
    stem: |-
      The student wants to state the purpose of the team’s search. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The team looked for phuti karpas in hopes of bringing back Bengal’s finest muslin.'
        correct: true
      - text: 'The team’s search took place along riverbanks in Bangladesh during the 2010s.'
        mistake: |-
          The search is the subject of this sentence, but only its place and date are given. The team’s reason for looking is absent.
      - text: 'Long before the team’s search, the muslin industry around Dhaka had collapsed.'
        mistake: |-
          The collapse explains why the plant became hard to find. It’s history that led up to the search, not what the searchers wanted to achieve.
      - text: 'Bengal’s finest muslin, a nearly transparent cloth, was made from a local cotton plant.'
        mistake: |-
          This describes the cloth and its source without mentioning the team. Readers wouldn’t know there had been a search, much less its purpose.
    rationale: |-
      The final note tells you what the team was after: it “hoped to produce the fine cloth once again.” The correct sentence joins the action, looking for the plant, to that hope.
      A purpose points ahead to a result that someone wants. Phrases like “in hopes of” and “in order to” are good signs that a sentence states one.

  - id: rhs-070
    difficulty: hard
    topic: fair-trade premiums
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Fair-trade buyers pay farming cooperatives a premium, an extra sum that members decide how to spend.
      - Economist Folake Akande examined four coffee cooperatives’ spending.
      - Loma (900 members, founded 1985) spent its premium on a public clinic.
      - Cedro (120 members, founded 1988) spent its premium on a public school.
      - Brisa (850 members, founded 2012) spent its premium on members’ fertilizer.
      - Roble (100 members, founded 2015) spent its premium on members’ tools.
    stem: |-
      The student wants to make and support a generalization about the relationship between the cooperatives’ size and their spending. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Head count was a poor guide to priorities: Loma had over seven times as many farmers as Cedro, yet each funded a service open to all.'
        correct: true
      - text: 'Spending followed a general pattern: older cooperatives like 900-member Loma funded public projects, while newer ones like 100-member Roble did not.'
        mistake: |-
          The membership figures make this look like a claim about size. The pattern it actually states is between spending and age, older against newer.
      - text: 'Among the cooperatives that Akande examined, size generally bore little relationship to the way that members chose to spend their premiums.'
        mistake: |-
          This is the conclusion that the notes justify, in the goal’s vocabulary. It cites no cooperative, so the generalization is made but not supported.
      - text: 'Loma, the largest of the cooperatives, spent its premium on a public clinic, whereas Roble, the smallest, spent its premium on tools for members.'
        mistake: |-
          These two cases invite you to infer that size matters, but no general claim is made. The other two cooperatives would contradict that inference anyway.
    rationale: |-
      Check the data before expecting a trend. One large and one small cooperative funded public projects; one large and one small bought farm supplies. Size, then, didn’t predict spending.
      “Head count was a poor guide to priorities” says so, and Loma and Cedro back it up. A generalization about a relationship can be that there is hardly any.

  - id: rhs-071
    difficulty: medium
    topic: velvet worm glue
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Velvet worms capture prey by squirting it with a sticky slime.
      - The slime hardens into stiff fibers as the prey struggles.
      - A research team wanted to know whether the hardening can be reversed.
      - The team measured some fibers’ stiffness and then soaked them in water.
      - The fibers proved about as stiff as nylon.
      - They dissolved within hours, yielding a sticky liquid from which new fibers could be drawn.
    stem: |-
      The student wants to present the finding that answered the team’s question. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The team found that the fibers formed from velvet worm slime are about as stiff as nylon.'
        mistake: |-
          This is one of the team’s findings, but it concerns how hard the fibers get. Their question was whether that hardening can be undone.
      - text: 'To find out whether the slime’s hardening can be reversed, the team soaked the stiff fibers in water.'
        mistake: |-
          The question is restated and the test described, which feels nearly complete. What happened to the soaked fibers is the missing piece.
      - text: 'The team saw that water turns the stiff fibers back into a sticky liquid able to form fibers again.'
        correct: true
      - text: 'The slime that the team studied changes from a sticky liquid into stiff fibers as prey struggles in it.'
        mistake: |-
          This describes the change in its usual direction, liquid to solid, which the team already knew about. They were asking about the return trip.
    rationale: |-
      Start with the team’s question: can the hardening be reversed? The notes report two results, and only the dissolving of the fibers bears on it. Turning back into a sticky liquid is exactly what reversal means here.
      When a study yields more than one result, pair each with the research question and keep the one that gives it a yes or a no.

  - id: rhs-072
    difficulty: hard
    topic: Florence Price’s symphonies
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Composer Florence Price (1887–1953) drew on two African American traditions: spirituals (religious folk songs) and juba (a rhythmic dance).
      - Her First Symphony premiered in 1933.
      - Its opening movement uses original themes in the style of spirituals.
      - Her Fourth Symphony, completed in 1945, did not premiere until 2018.
      - Its opening movement quotes the spiritual “Wade in the Water.”
      - The third movement of each symphony is an original piece in the style of juba.
    stem: |-
      The student wants to emphasize a difference in how the two symphonies draw on the same tradition. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whereas the First Symphony’s third movement is an original piece in the style of juba, the Fourth’s opening movement quotes a spiritual.'
        mistake: |-
          Original writing is contrasted with quotation, which is the right idea. But one half concerns juba and the other spirituals, so the tradition isn’t the same.
      - text: 'Although the two symphonies draw on the same tradition of spirituals, the First premiered in Price’s lifetime and the Fourth long afterward.'
        mistake: |-
          The opening clause promises just what the goal wants. The difference that follows is in performance history, not in the way spirituals are used.
      - text: 'Both symphonies draw on tradition differently in their opening and third movements, turning first to spirituals and later to juba.'
        mistake: |-
          The difference here lies between movements within each work. As far as this sentence tells you, the two symphonies behave exactly alike.
      - text: 'Price began her First Symphony with spiritual-like tunes of her own making but her Fourth with one that people already sang.'
        correct: true
    rationale: |-
      Both symphonies treat juba the same way, so the difference must involve spirituals. The First imitates their style in new themes, while the Fourth borrows a real one.
      “Of her own making” and “one that people already sang” capture that distinction. For a goal like this, decide what has to stay constant and what has to vary, then hold each choice to both.

  - id: rhs-073
    difficulty: easy
    topic: L’Anse aux Meadows
    passage: |-
      While researching a topic, a student has taken the following notes:
      - L’Anse aux Meadows is an archaeological site in Newfoundland, Canada.
      - Norse sailors built halls there about 1,000 years ago.
      - The halls had wooden frames covered with thick layers of turf.
      - They were occupied only briefly.
      - Norse halls in Iceland from that period also had wooden frames covered with turf.
      - Many of the Icelandic halls were occupied for generations.
    stem: |-
      The student wants to emphasize a similarity between the halls at L’Anse aux Meadows and those in Iceland. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The halls at L’Anse aux Meadows were occupied briefly, but many in Iceland were used for generations.'
        mistake: |-
          Both sets of halls are mentioned, yet the word “but” introduces a way in which they differed. The student wants to show how they were alike.
      - text: 'About 1,000 years ago, Norse sailors built halls of wood and turf at L’Anse aux Meadows in Canada.'
        mistake: |-
          Wood and turf are indeed the shared materials. Since Iceland never comes up, however, a reader can’t know that they are shared.
      - text: 'In Iceland, many Norse halls with turf-covered wooden frames were occupied for generations.'
        mistake: |-
          This covers only the Icelandic buildings. A similarity needs two sides, and the halls in Canada have been left out.
      - text: 'Like Norse halls in Iceland, the halls at L’Anse aux Meadows were made of turf laid over wooden frames.'
        correct: true
    rationale: |-
      Look for a detail that appears twice in the notes, once for each place. In Newfoundland and in Iceland, the halls had wooden frames covered with turf.
      The correct sentence names both places, gives the common feature and signals the connection with “Like.” Any statement of similarity should tell you which two things match and in what way.

  - id: rhs-074
    difficulty: medium
    topic: bitter taste receptors
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Taste receptors are proteins on the tongue that detect chemicals in food.
      - Humans have about 25 kinds of receptors for bitterness.
      - One of them is called TAS2R38.
      - It responds to certain glucosinolates, chemicals found in broccoli and related vegetables.
      - Its two common forms are known as PAV and AVI.
      - People with the PAV form tend to find these vegetables more bitter than other people do.
    stem: |-
      The student wants to introduce TAS2R38 to an audience unfamiliar with the biology of taste. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'TAS2R38, which commonly occurs in the forms PAV and AVI, is a receptor that responds to glucosinolates.'
        mistake: |-
          This is shaped like a definition, but it explains one strange term with several others. A newcomer wouldn’t even learn that taste is involved.
      - text: 'Humans detect bitter chemicals in food, including some in broccoli, with about 25 kinds of proteins on the tongue.'
        mistake: |-
          Anyone could follow this account of bitter taste. It never mentions TAS2R38, though, which is the thing that needs introducing.
      - text: 'People who have the PAV form of TAS2R38 tend to find broccoli and related vegetables especially bitter.'
        mistake: |-
          Broccoli makes the sentence feel approachable. Yet it assumes that readers already know what TAS2R38 is and what having its PAV form means.
      - text: 'TAS2R38 is one of the proteins on the tongue that detect bitter chemicals, such as some found in broccoli.'
        correct: true
    rationale: |-
      Readers new to the subject need to be told what TAS2R38 is and what it does, in words they already know. A protein on the tongue that detects bitter chemicals covers both, and broccoli gives them something familiar to attach it to.
      Imagine reading each choice aloud to a friend who hasn’t seen the notes. The best one leaves no term needing explanation.

  - id: rhs-075
    difficulty: hard
    topic: inflation expectations
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Economist Samir Khoury investigated whether expecting higher inflation causes households to spend more.
      - One concern was confounding: households with different expectations may already differ in other ways, such as income.
      - Another was measurement error: households often misreport their spending.
      - He randomly assigned 2,000 households to read either a high or a low inflation forecast.
      - Surveys before and after confirmed that the forecasts shifted expectations.
      - He tracked subsequent spending through bank records.
    stem: |-
      The student wants to explain how Khoury’s method addressed the problem of confounding. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'By letting chance decide who saw which forecast, Khoury made it unlikely that either group began the study much richer than the other.'
        correct: true
      - text: 'Concerned that households’ own reports could distort his results, Khoury addressed the problem by tracking spending through bank records.'
        mistake: |-
          A problem is matched with its remedy, but it is the other problem. Bank records correct misreporting; they don’t make the households comparable to begin with.
      - text: 'Khoury’s method had to address confounding, since households with different inflation expectations may also differ in income.'
        mistake: |-
          This explains why confounding was a danger and promises that the method dealt with it. The step that did so is never described.
      - text: 'Aware that households may already differ, Khoury surveyed them before and after they read a forecast to confirm that their expectations shifted.'
        mistake: |-
          The opening points to confounding, but the step attached to it does a different job. Showing that expectations moved doesn’t even out differences such as income.
    rationale: |-
      The notes list two concerns and three steps without matching them up. Confounding means that the groups being compared might differ from the start, and random assignment is the step that guards against that.
      “Letting chance decide” describes the step, and neither group beginning richer describes its effect. Translate a technical term using the notes, then ask which action would really fix it.
